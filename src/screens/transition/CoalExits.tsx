import type { ReactElement } from 'react';
import type { CountryCoal } from '../../../domain/rankings/coal';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ListHeading } from '../shared/rankings/ListIntro';
import { Chip, Chips } from '../shared/ui/Chip';

export function CoalExits({ exits }: { exits: readonly CountryCoal[] }): ReactElement {
  const goTo = useGoTo();
  return (
    <ListHeading title="Out of coal" caption="When the last listed plant closed or changed fuel">
      <Chips>
        {exits.map(({ country, exitYear }) => (
          <Chip
            key={country.code}
            role="button"
            label={`${country.name} · ${exitYear}`}
            onPress={() => goTo.country(country.code)}
          />
        ))}
      </Chips>
    </ListHeading>
  );
}
