/** One company's stake in another. */
export interface CompanyStake {
  name: string;
  /** The part of the held company's plants that counts for the holder. */
  sharePct: number;
  /** No source states the share, so it comes from an equal split. */
  isAssumed: boolean;
}

/** An organisation that owns plants or other companies. */
export interface Company {
  /** Unique in a dataset, also by `companyKey`. */
  name: string;
  /** Short names, abbreviations and other spellings. */
  aliases: string[];
  /** Empty for the head of a group. The shares sum to at most 100%. */
  holders: CompanyStake[];
}
