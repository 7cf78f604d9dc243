import type { ReactElement } from 'react';
import { findCountry } from '../../../domain/dataset/dataset';
import { formatCoordinates, formatMw, formatPct } from '../../../domain/format/format';
import { formatTechnologies } from '../../../domain/format/plantWords';
import type { Plant, Stake } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { findSiteOpeningYear } from '../../../domain/timeline/milestones';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Section } from '../shared/ui/Section';
import { useSiblings } from './useSiblings';

export function PlantFacts({ plant }: { plant: Plant }): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const { sharedWith, owners, region } = plant;
  const siteOpeningYear = findSiteOpeningYear(plant, useSiblings(plant));
  const technology = formatTechnologies(plant.technologies);
  const home = {
    countryCode: plant.countryCode,
    capacityMw: plant.capacityMw - (sharedWith?.capacityMw ?? 0),
  };
  const parents = plant.parents.filter(({ name }) => !owners.some((owner) => owner.name === name));

  const stakeFacts = (label: string, stakes: Stake[]): ReactElement[] =>
    stakes.map(({ name, sharePct }) => (
      <Fact
        key={name}
        label={sharePct === null ? label : `${label}, ${formatPct(sharePct, 1)}`}
        value={name}
        onPress={() => goTo.owner(name)}
      />
    ));

  return (
    <Section title="Facts">
      <RowsCard>
        {(sharedWith ? [home, sharedWith] : [home]).map(({ countryCode, capacityMw }) => (
          <Fact
            key={countryCode}
            label={sharedWith ? `Country, ${formatMw(capacityMw)}` : 'Country'}
            value={findCountry(dataset, countryCode)?.name ?? countryCode}
            onPress={() => goTo.country(countryCode)}
          />
        ))}
        {region && (
          <Fact label="Region" value={region.name} onPress={() => goTo.region(region.id)} />
        )}
        {owners.length > 0 ? stakeFacts('Owner', owners) : <Fact label="Owner" value="Unknown" />}
        {stakeFacts('Group', parents)}
        <Fact
          label={STATUS_PROFILES[plant.status].isCommissioned ? 'Commissioned' : 'Expected start'}
          value={String(plant.commissionYear ?? 'Unknown')}
          basis={
            siteOpeningYear === null ? undefined : `The site first opened in ${siteOpeningYear}`
          }
        />
        {technology !== null && <Fact label="Technology" value={technology} />}
        <Fact
          label="Coordinates"
          value={formatCoordinates(plant.lat, plant.lon)}
          basis={
            plant.isLocationApproximate ? 'Approximate: the source knows only the area' : undefined
          }
        />
        {plant.otherNames.length > 0 && (
          <Fact label="Also known as" value={plant.otherNames.join(', ')} />
        )}
      </RowsCard>
    </Section>
  );
}
