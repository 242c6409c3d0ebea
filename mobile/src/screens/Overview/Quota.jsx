import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { forecastOf, quotaOf } from '../../features/Overview/quota';
import { periodAround } from '../../features/Calendar/periods';
import { useColors } from '../../utils/useColors';
import { QuotaUsedUp } from './QuotaUsedUp';
import { useWording } from './useWording';

const LEVEL_TONES = {
  normal: { bar: 'neutral', text: 'neutral' },
  high: { bar: 'amber', text: 'warning' },
  full: { bar: 'danger', text: 'danger' },
};
const BAR = { height: 10, rx: 5 };

function QuotaBar({ percent, level, label }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width="100%" height={BAR.height}>
        <Rect {...BAR} width="100%" fill={colors.line} />
        <Rect {...BAR} width={`${percent}%`} fill={colors[LEVEL_TONES[level].bar]} />
      </Svg>
    </View>
  );
}

function Forecast({ usage }) {
  const { t, nameOf, about } = useWording();
  const forecast = forecastOf(usage);
  if (!forecast) return null;
  if (!forecast.runsOutOn) return <Text variant="small">{t('quota.lasts', forecast)}</Text>;

  const day = periodAround('day', forecast.runsOutOn);
  const isAhead = forecast.runsOutOn > new Date(usage.fetchedAt);
  return (
    <Text variant="small" font="bold" tone="warning">
      {t('quota.runsOut', { when: isAhead ? t('quota.onDay', { date: nameOf(day) }) : about('when', day) })}
    </Text>
  );
}

function Outlook({ usage, quota, month }) {
  const { t, format, isOver } = useWording();
  if (quota.isAllowance) return quota.left === 0 && <QuotaUsedUp title={t('quota.allowanceUsed')} />;

  const time = format.dayTime(usage.resetsAt);
  const hasReset = isOver(month);
  if (quota.left === 0 && !hasReset) {
    return <QuotaUsedUp title={t('quota.usedUp')} message={t('quota.refusedUntil', { time })} />;
  }
  return (
    <View>
      {!hasReset && <Forecast usage={usage} />}
      <Text variant="caption" tone="muted">
        {t(hasReset ? 'quota.wasReset' : 'quota.resets', { time })}
      </Text>
    </View>
  );
}

export function Quota({ usage, month }) {
  const { t, format } = useWording();
  const quota = quotaOf(usage);

  if (!quota) {
    return (
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="small" tone="muted" className="grow">
          {t('quota.name')}
        </Text>
        <Icon name="infinite" tone="good" />
        <Text variant="small" font="bold">
          {t('quota.unlimited')}
        </Text>
      </View>
    );
  }

  const context = quota.isAllowance ? 'tests' : undefined;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="small" font="bold" className="shrink">
          {t('quota.used', { context, used: quota.used, limit: quota.limit })}
        </Text>
        <Text variant="small" tone="muted" className="shrink">
          {t('quota.left', { count: quota.left })}
        </Text>
        <Text variant="small" font="extrabold" tone={LEVEL_TONES[quota.level].text} className="ml-auto">
          {format.percent(quota.percent / 100)}
        </Text>
      </View>
      <QuotaBar percent={quota.percent} level={quota.level} label={t('quota.name', { context })} />
      <Outlook usage={usage} quota={quota} month={month} />
    </View>
  );
}
