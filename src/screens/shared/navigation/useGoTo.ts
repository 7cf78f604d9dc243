import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useMemo } from 'react';
import type { AreaId } from '../../../../domain/query/area';
import type { FilterSpec } from '../../../../domain/query/filter';
import { DEFAULT_MAP_STATE, useSession, type MapState } from '../../../services/session';
import { getMapOrigin } from './mapOrigin';
import type { Routes, TabRoutes } from './routes';

type Navigation = StackNavigationProp<Routes>;

/** The ways from one screen to another. A page opens on top, so Back retraces every step. */
export interface GoTo {
  screen: Navigation['push'];
  tab(name: keyof TabRoutes): void;
  plant(plantId: string): void;
  country(countryCode: string): void;
  region(regionId: string): void;
  /** Opens the page of any kind of area. */
  area(areaId: AreaId): void;
  owner(name: string): void;
  plantOnMap(plantId: string): void;
  /** Shows the default filter plus `filter`. Pass `{ mode: 'table' }` to open a total's rows. */
  filterOnMap(filter: Partial<FilterSpec>, options?: Partial<Omit<MapState, 'filter'>>): void;
}

export function useGoTo(): GoTo {
  const navigation = useNavigation<Navigation>();
  const showPlant = useSession((session) => session.showPlant);
  const openMap = useSession((session) => session.openMap);

  return useMemo(() => {
    const tab: GoTo['tab'] = (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
    return {
      screen: navigation.push,
      tab,
      plant: (plantId) => navigation.push('Plant', { plantId }),
      country: (countryCode) => navigation.push('Country', { countryCode }),
      region: (regionId) => navigation.push('Region', { regionId }),
      area(areaId) {
        const [kind, key] = areaId.split(':');
        if (kind === 'country') navigation.push('Country', { countryCode: key });
        else if (kind === 'region') navigation.push('Region', { regionId: key });
        else navigation.push('Area', { areaId });
      },
      owner: (name) => navigation.push('Owner', { name }),
      plantOnMap(plantId) {
        showPlant(plantId);
        tab('Map');
      },
      filterOnMap(filter, options) {
        const stack = navigation.getParent() ?? navigation;
        openMap(
          { ...DEFAULT_MAP_STATE, ...options, filter: { ...DEFAULT_MAP_STATE.filter, ...filter } },
          getMapOrigin(stack.getState()),
        );
        tab('Map');
      },
    };
  }, [navigation, openMap, showPlant]);
}
