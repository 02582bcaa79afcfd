import Toast from 'react-native-toast-message';
import { announce } from '../device/announce';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

function show(type: 'info' | 'error', message: string, action?: NoticeAction) {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action || type === 'error' ? 6000 : 3000,
  });
  announce(message);
}

export const notify = (message: string, action?: NoticeAction): void =>
  show('info', message, action);

export const notifyError = (message: string): void => show('error', message);

/** For a notice that would cover what opens next, or whose action no longer applies. */
export const dismissNotice = (): void => Toast.hide();
