import { useNavigation } from '@react-navigation/native';
import { toTimestamp, type City } from '@walkday/core';
import { Keyboard } from 'react-native';
import { cityOpened } from '../../store/cities/citiesSlice';
import { useAppDispatch } from '../../store/hooks';

export function useOpenCity(city: City): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return () => {
    Keyboard.dismiss();
    dispatch(cityOpened({ ...city, lastOpened: toTimestamp(Date.now()) }));
    navigation.navigate('Deck', { cityId: city.id });
  };
}
