import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { SheetHost } from '../components/Sheet';
import { useRoutingRetries } from '../hooks/useRoutingRetries';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { launch } from '../store/launch';
import { colors } from '../theme';
import { RootNavigator } from './RootNavigator';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

/** The screens, once stored data has been read. */
export function LaunchedApp({ initialState }: { initialState?: InitialState }) {
  const dispatch = useAppDispatch();
  const launched = useAppSelector(state => state.launched);
  const { showBoundary } = useErrorBoundary();
  useRoutingRetries();

  useEffect(() => {
    if (!launched) {
      dispatch(launch()).catch(showBoundary);
    }
  }, [dispatch, launched, showBoundary]);

  if (!launched) {
    return null;
  }
  return (
    <NavigationContainer
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </NavigationContainer>
  );
}
