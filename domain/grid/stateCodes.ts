/** ISO 3166-2 codes of the zones' regions that the map can shade. It has no Japanese prefectures. */
// prettier-ignore
export const STATE_CODES: Partial<Record<string, string>> = {
  'Australian Capital Territory': 'AU-ACT', 'New South Wales': 'AU-NSW', Queensland: 'AU-QLD',
  'South Australia': 'AU-SA', Tasmania: 'AU-TAS', Victoria: 'AU-VIC', 'Western Australia': 'AU-WA',

  Ontario: 'CA-ON', Quebec: 'CA-QC',

  Alabama: 'US-AL', Arizona: 'US-AZ', Arkansas: 'US-AR', California: 'US-CA', Colorado: 'US-CO',
  Connecticut: 'US-CT', Delaware: 'US-DE', 'District of Columbia': 'US-DC', Florida: 'US-FL',
  Georgia: 'US-GA', Idaho: 'US-ID', Illinois: 'US-IL', Indiana: 'US-IN', Iowa: 'US-IA',
  Kansas: 'US-KS', Kentucky: 'US-KY', Louisiana: 'US-LA', Maine: 'US-ME', Maryland: 'US-MD',
  Massachusetts: 'US-MA', Michigan: 'US-MI', Minnesota: 'US-MN', Mississippi: 'US-MS',
  Missouri: 'US-MO', Montana: 'US-MT', Nebraska: 'US-NE', Nevada: 'US-NV',
  'New Hampshire': 'US-NH', 'New Jersey': 'US-NJ', 'New Mexico': 'US-NM', 'New York': 'US-NY',
  'North Carolina': 'US-NC', 'North Dakota': 'US-ND', Ohio: 'US-OH', Oklahoma: 'US-OK',
  Oregon: 'US-OR', Pennsylvania: 'US-PA', 'Rhode Island': 'US-RI', 'South Carolina': 'US-SC',
  'South Dakota': 'US-SD', Tennessee: 'US-TN', Texas: 'US-TX', Utah: 'US-UT', Vermont: 'US-VT',
  Virginia: 'US-VA', Washington: 'US-WA', 'West Virginia': 'US-WV', Wisconsin: 'US-WI',
  Wyoming: 'US-WY',
};
