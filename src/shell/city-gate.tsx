import type { City } from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { CityContext } from '@/core/api/city-context';
import { getCityQuery } from '@/core/api/city-queries';
import { useLastError, useQueryRetry } from '@/core/api/use-query-retry';
import { useAppCore } from '@/core/app-core';
import { ErrorState } from '@/core/components/error-state';
import { LogoMark } from '@/core/components/logo-mark';
import { getLanguage } from '@/core/i18n/create-i18n';
import { createFormatters } from '@/core/i18n/formatters';
import { FormattersContext } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';

import { CenteredPage } from './centered-page';

function CityProviders({ city, children }: PropsWithChildren<{ readonly city: City }>): ReactNode {
  const { i18n } = useTranslation();
  const language = getLanguage(i18n);
  const formatters = useMemo(() => createFormatters(i18n, city, language), [i18n, city, language]);
  return (
    <CityContext value={city}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </CityContext>
  );
}

/**
 * Renders `children` once the city's time zone and currency are loaded. Only the first start needs
 * the network for them.
 */
export function CityGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useQuery(getCityQuery(useAppCore().transitApi));
  const error = useLastError(query);
  const { isRetrying, retryQuery } = useQueryRetry(query);
  if (query.data) return <CityProviders city={query.data}>{children}</CityProviders>;

  return error && !isRetrying ? (
    <CenteredPage>
      <ErrorState error={error} message={t('errors.firstStart')} onRetry={retryQuery} />
    </CenteredPage>
  ) : (
    <CenteredPage>
      <LogoMark size={96} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </CenteredPage>
  );
}
