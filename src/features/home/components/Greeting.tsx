import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { useUser } from '../../../contexts/SessionContext';
import { useCurrentHour } from '../hooks/useCurrentHour';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(hour: number) {
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function Greeting(): ReactNode {
  const { t } = useTranslation('home');
  const now = useCurrentHour();
  const [name = ''] = useUser().displayName.split(' ');

  return (
    <View>
      <AppText color="textMuted">{format(now, 'EEEE d MMMM')}</AppText>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t(`greeting.${getDayPeriod(now.getHours())}`, { name })}
      </AppText>
    </View>
  );
}
