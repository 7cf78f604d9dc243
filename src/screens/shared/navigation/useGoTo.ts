import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useMemo } from 'react';
import type { Filter } from '../../../../domain/query/filter';
import { useSession } from '../../../services/session';
import type { Routes, TabRoutes } from './routes';

type Navigation = StackNavigationProp<Routes>;

/** The ways from one screen to another. A page opens on top, so Back retraces every step. */
export interface GoTo {
  screen: Navigation['push'];
  tab(name: keyof TabRoutes): void;
  plant(plantId: string): void;
  country(countryCode: string): void;
  owner(name: string): void;
  plantOnMap(plantId: string): void;
  filterOnMap(filter: Partial<Filter>): void;
}

export function useGoTo(): GoTo {
  const navigation = useNavigation<Navigation>();
  const showPlant = useSession((session) => session.showPlant);
  const showOnly = useSession((session) => session.showOnly);

  return useMemo(() => {
    const tab: GoTo['tab'] = (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
    return {
      screen: navigation.push,
      tab,
      plant: (plantId) => navigation.push('Plant', { plantId }),
      country: (countryCode) => navigation.push('Country', { countryCode }),
      owner: (name) => navigation.push('Owner', { name }),
      plantOnMap(plantId) {
        showPlant(plantId);
        tab('Map');
      },
      filterOnMap(filter) {
        showOnly(filter);
        tab('Map');
      },
    };
  }, [navigation, showOnly, showPlant]);
}
