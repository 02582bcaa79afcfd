import { useNavigation } from '@react-navigation/native';
import { BUILT_IN_CITIES } from '@walkday/core';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';

export function CitiesScreen() {
  const navigation = useNavigation();
  return (
    <Screen scroll>
      {BUILT_IN_CITIES.map(city => (
        <Button
          key={city.id}
          label={`${city.name}, ${city.country}`}
          onPress={() => navigation.navigate('Deck', { cityId: city.id })}
        />
      ))}
    </Screen>
  );
}
