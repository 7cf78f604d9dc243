import { T_PER_YEAR } from '../../../domain/emissions/emissions';
import { EQUITY_METHOD } from '../../../domain/owners/equityBasis';

/** How each figure is made, for a reader who has only the app. docs/ has the detail. */
export const METHOD: { title: string; text: string }[] = [
  {
    title: 'Plants',
    text: 'A plant is one site and one fuel. Its capacity is that of its operating units, and its commission year is the oldest of them. Totals and rankings count operating plants only. Rooftop solar and most small plants are in no plant list.',
  },
  {
    title: 'Annual CO₂',
    text: 'A plant’s figure is the one it reported to a public registry, unless Climate TRACE has modelled one that is two or more years newer. With neither, we estimate it from its country’s fleet or the defaults below. Each equals capacity × capacity factor × 8,760 hours × emission factor. Only direct fossil emissions count, so biomass is zero. Modelled, Australian and Taiwanese figures are CO₂-equivalent.',
  },
  {
    title: 'Shares, scaling and likely ranges',
    text: 'A figure that covers several plants is split in proportion to our estimates, and a part of a report is called a site share. A figure is scaled where the plant’s capacity differs from the one it covers. A likely range is set to hold the reports of eight in ten similar plants. Errors may be larger where no plant reports.',
  },
  {
    title: 'Lifetime CO₂',
    text: 'Annual CO₂ × years since commissioning, as if the plant had always had today’s size. It stops at retirement. The Calculator also adds up each unit over its own years, retired units included.',
  },
  {
    title: 'Cars, homes and trees',
    text: `In a year, a car emits ${T_PER_YEAR.cars} t, a home emits ${T_PER_YEAR.homes} t and a tree absorbs ${T_PER_YEAR.trees} t.`,
  },
  {
    title: 'Retirement',
    text: 'The estimate is the commission year plus the fuel’s typical life. Many plants run longer. An announced date comes first, and totals leave out dates that have passed.',
  },
  {
    title: 'The year slider',
    text: 'A year shows the units in service at its end. Past years omit undated units. In the outlook, a unit closes as announced or at its typical life, and one already past that runs five more years. An undated unit under construction opens in three years.',
  },
  {
    title: 'Outlook',
    text: 'It follows the year slider’s rules, with a life that you can change. Committed CO₂ is each unit’s CO₂ at today’s rate until it closes. Planned units count only if you include them. It is what existing plans imply, not a forecast.',
  },
  {
    title: 'A country’s CO₂',
    text: 'Ember’s generation for the whole country, times the emission factor of its own plants for each fuel. Intensity is that CO₂ over all generation. Earlier years use today’s factors. A group adds up its members’ latest years. A region has only its listed plants.',
  },
  {
    title: 'A country’s capacity',
    text: 'For each fuel, the larger of our list and Ember’s latest figure. The difference is “Not listed one by one”. Coal and nuclear come from our list, and a plant that burns both gas and oil counts once.',
  },
  {
    title: 'Transition score',
    text: '0.5 × renewable share + 0.3 × (100 − coal share) + 0.2 × the renewable share of what was added in the last ten years. All are shares of the whole country’s capacity, not of generation.',
  },
  {
    title: 'Rankings',
    text: 'A ranked country has at least 100 MW. Cleanest, Transition and Pace also need national statistics from the last five years. Pace is the fall in intensity over the ten years up to a country’s latest figures.',
  },
  {
    title: 'Companies',
    text: `A group is what one company controls. It stops below states, people and fund managers. ${EQUITY_METHOD} Ownership is Global Energy Monitor’s, with its largest gaps filled from a model-labelled table.`,
  },
  {
    title: 'Live grids',
    text: 'Intensity is the direct CO₂ of a grid’s own generation in its latest complete hour, with its country’s emission factors. Imports and storage are left out, and so are readings that do not fit the country’s capacity and yearly generation. A grid that is stale, incomplete or over a quarter unknown fuel is not ranked. The map draws zones along state borders, which grids follow only roughly.',
  },
  {
    title: 'Best hours',
    text: 'Where a publisher forecasts carbon intensity or renewable share, we show its best three hours ahead. Elsewhere we show the three hours that were cleanest on average over the last week, which is history and no forecast. Each grid’s page credits its publishers.',
  },
];
