import type { ReactElement } from 'react';
import { MultiPicker, type MultiPickerProps } from './MultiPicker';

interface CountryPickerProps extends Omit<MultiPickerProps, 'title' | 'options'> {
  countries: MultiPickerProps['options'];
}

/** A sheet for choosing any number of countries. */
export function CountryPicker({ countries, ...props }: CountryPickerProps): ReactElement {
  return <MultiPicker title="Countries" options={countries} {...props} />;
}
