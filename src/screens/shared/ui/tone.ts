import { useAppTheme, type IconName } from '../../../theme';

export type Tone = 'neutral' | 'accent' | 'caution' | 'error';

interface ToneLook {
  color: string;
  backgroundColor: string;
  icon: IconName;
}

export function useTone(tone: Tone): ToneLook {
  const { colors } = useAppTheme();
  const looks: Record<Tone, [string, string, IconName]> = {
    neutral: [colors.onSurfaceVariant, colors.surfaceVariant, 'information-outline'],
    accent: [colors.onPrimaryContainer, colors.primaryContainer, 'check-circle-outline'],
    caution: [colors.caution, colors.cautionContainer, 'alert-outline'],
    error: [colors.error, colors.errorContainer, 'alert-circle-outline'],
  };
  const [color, backgroundColor, icon] = looks[tone];
  return { color, backgroundColor, icon };
}
