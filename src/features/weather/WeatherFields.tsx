import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/src/components/Button';
import { FieldRow } from '@/src/components/form/FieldRow';
import { DecimalField } from '@/src/components/form/TextField';
import { Column } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { showErrorToast } from '@/src/components/overlays/Toast';
import { Text } from '@/src/components/Text';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { MINUTE_MS } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';

import { useCurrentWeather } from './useCurrentWeather';

export interface WeatherChange {
  temperature?: string;
  wind?: string;
  tempSource?: 'auto' | 'manual';
}

interface WeatherFieldsProps {
  entryInstant: string;
  temperature: string;
  wind: string;
  isWindShown: boolean;
  temperatureError?: string;
  windError?: string;
  onChange: (change: WeatherChange) => unknown;
}

/** The server knows only the current weather, which says nothing about another time. */
const MAX_WEATHER_DISTANCE_MS = 120 * MINUTE_MS;

function isNear(entryInstant: string, referenceMs: number): boolean {
  return Math.abs(Date.parse(entryInstant) - referenceMs) <= MAX_WEATHER_DISTANCE_MS;
}

export function WeatherFields({
  entryInstant,
  temperature,
  wind,
  isWindShown,
  temperatureError,
  windError,
  onChange,
}: WeatherFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { isLocationDenied, fetchWeather, openLocationSettings } = useCurrentWeather();
  const temperatureInputRef = useRef<TextInput>(null);
  const [referenceMs, setReferenceMs] = useState(Date.now);
  const [fetchedTexts, setFetchedTexts] = useState<WeatherChange | null>(null);
  const isCurrentEntry = isNear(entryInstant, referenceMs);

  const fetchAction = useAsyncAction(async () => {
    const weather = await fetchWeather();
    setReferenceMs(Date.now());
    if (!weather) return temperatureInputRef.current?.focus();
    setFetchedTexts({
      temperature: formatInput(weather.temperatureC),
      ...(isWindShown && weather.windMs ? { wind: formatInput(weather.windMs) } : {}),
    });
  });

  // These run as effects so that they see a date that changed while the request was in flight.
  const applyFetchedTexts = useEffectEvent((texts: WeatherChange) => {
    if (isCurrentEntry) onChange({ ...texts, tempSource: 'auto' });
  });
  useEffect(() => {
    if (fetchedTexts) applyFetchedTexts(fetchedTexts);
  }, [fetchedTexts]);

  const clearFetchedTexts = useEffectEvent(() => {
    if (!fetchedTexts) return;
    onChange({
      ...(temperature === fetchedTexts.temperature
        ? { temperature: '', tempSource: 'manual' }
        : {}),
      ...(wind === fetchedTexts.wind ? { wind: '' } : {}),
    });
  });
  useEffect(() => {
    if (!isCurrentEntry) clearFetchedTexts();
  }, [isCurrentEntry]);

  const settingsActions = openLocationSettings
    ? [
        {
          label: t('weather.openSettings'),
          onPress: () => openLocationSettings().catch(showErrorToast),
        },
      ]
    : [];
  const isFetchedShown = temperature === fetchedTexts?.temperature || wind === fetchedTexts?.wind;

  return (
    <Column gap="sm">
      <FieldRow>
        <DecimalField
          ref={temperatureInputRef}
          isSigned
          label={t('weather.temperature')}
          unit="°C"
          placeholder={t('weather.temperatureExample')}
          value={temperature}
          error={temperatureError}
          onChangeText={(text) => onChange({ temperature: text, tempSource: 'manual' })}
        />
        {isWindShown && (
          <DecimalField
            label={t('weather.wind')}
            unit="m/s"
            placeholder={t('weather.windExample')}
            value={wind}
            error={windError}
            onChangeText={(text) => onChange({ wind: text })}
          />
        )}
      </FieldRow>
      {isFetchedShown && <Text variant="secondary">{t('weather.credit')}</Text>}
      {!isCurrentEntry && <Text variant="secondary">{t('weather.notCurrent')}</Text>}
      {isCurrentEntry && isLocationDenied && (
        <Notice icon={MapPinOff} message={t('weather.locationDenied')} actions={settingsActions} />
      )}
      {isCurrentEntry && !isLocationDenied && (
        <Button
          variant="soft"
          icon={LocateFixed}
          label={t('weather.fetch')}
          isLoading={fetchAction.isPending}
          onPress={fetchAction.run}
        />
      )}
    </Column>
  );
}
