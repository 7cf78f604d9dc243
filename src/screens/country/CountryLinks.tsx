import type { ReactElement } from 'react';
import { hasLiveGrid } from '../../../domain/grid/coverage';
import type { Country } from '../../../domain/rankings/countries';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';

export function CountryLinks({ country }: { country: Country }): ReactElement {
  const goTo = useGoTo();
  const countryCode = country.code;
  const hasOperating = country.operatingCount > 0;
  return (
    <ActionTiles>
      <ActionTile
        icon="map-outline"
        label="Show on map"
        onPress={() =>
          goTo.filterOnMap({ countryCodes: [countryCode], ...(!hasOperating && { statuses: [] }) })
        }
      />
      {hasLiveGrid(countryCode) && (
        <ActionTile
          icon="lightning-bolt-outline"
          label="Live grid"
          onPress={() => goTo.screen('CountryGrid', { countryCode })}
        />
      )}
      {hasOperating && (
        <ActionTile
          icon="timer-sand"
          label="Retiring Soon"
          onPress={() => goTo.screen('RetiringSoon', { countryCode })}
        />
      )}
    </ActionTiles>
  );
}
