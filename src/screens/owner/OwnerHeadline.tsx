import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTotalCapacity, describeTotalCo2 } from '../../../domain/citation/totalBasis';
import { co2, formatCount, formatPct, power } from '../../../domain/format/format';
import type { CompanyStake } from '../../../domain/model/company';
import { describeEquityTotal } from '../../../domain/owners/equityBasis';
import type { Portfolio } from '../../../domain/owners/portfolio';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CitedFigures } from '../shared/share/CitedFigures';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';
import { SubsetRow } from './SubsetRow';

const HEADLINE_SUBSETS = ['operating', 'assumed'] as const;

export function OwnerHeadline({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { name, totals, operatingRows } = portfolio;
  const dataset = useDataset();
  const goTo = useGoTo();
  const holderLinks = listHolderLinks(portfolio);
  const subsets = HEADLINE_SUBSETS.filter((subset) => totals[subset].plantCount > 0);
  const figures = [
    {
      label: 'Operating capacity',
      ...power(totals.operating.capacityMw),
      basis: describeEquityTotal(dataset, describeTotalCapacity(dataset, operatingRows)),
    },
    {
      label: 'CO₂ a year',
      ...co2(totals.operating.annualCo2T),
      basis: describeEquityTotal(dataset, describeTotalCo2(dataset, operatingRows)),
    },
  ];
  return (
    <View style={styles.headline}>
      <View>
        <Text variant="headlineMedium" role="heading" aria-level={2}>
          {name}
        </Text>
        <Muted variant="bodyMedium">{formatSummary(portfolio)}</Muted>
      </View>
      {operatingRows.length > 0 && <CitedFigures subject={name} figures={figures} />}
      {holderLinks.length + subsets.length > 0 && (
        <RowsCard>
          {holderLinks.map((link) => (
            <Fact key={link.value} {...link} onPress={() => goTo.owner(link.value)} />
          ))}
          {subsets.map((subset) => (
            <SubsetRow key={subset} portfolio={portfolio} subset={subset} />
          ))}
        </RowsCard>
      )}
    </View>
  );
}

function formatSummary({ operatingRows, countries }: Portfolio): string {
  if (operatingRows.length === 0) return 'No operating plants';
  const location =
    countries.length === 1
      ? countries[0].country.name
      : formatCount(countries.length, 'country', 'countries');
  return `Owns plants in ${location}`;
}

/** The company's group, and then its other direct holders. */
function listHolderLinks({ groupName, holders }: Portfolio): { label: string; value: string }[] {
  const links = holders.map((holder) => ({
    label: formatHolderLabel(holder.name === groupName ? 'Group' : 'Held by', holder),
    value: holder.name,
  }));
  const isGroupListed = groupName === null || holders.some(({ name }) => name === groupName);
  return isGroupListed ? links : [{ label: 'Group', value: groupName }, ...links];
}

/** A subsidiary that counts in full shows no share, since its holder may own less than all of it. */
function formatHolderLabel(role: string, { sharePct, isAssumed }: CompanyStake): string {
  if (sharePct === 100) return role;
  return `${role}, ${formatPct(sharePct, 1)}${isAssumed ? ' assumed' : ''}`;
}

const styles = StyleSheet.create({ headline: { gap: space.lg } });
