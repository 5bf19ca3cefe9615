import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ErrorView } from '../../../components/ErrorView';
import { Skeleton } from '../../../components/Skeleton';
import { spacing } from '../../../theme';
import { useCacheSearchQuery } from '../hooks/useCacheSearchQuery';
import { RESULT_TYPES } from '../services/results';
import { MatchList, type SearchProps } from './MatchList';

const MATCHES_PER_TYPE = 5;

export function CacheResults(props: SearchProps): ReactNode {
  const { t } = useTranslation('search');
  const { data: matches, error, refetch } = useCacheSearchQuery(props.terms);
  if (error) return <ErrorView error={error} onRetry={refetch} />;
  if (!matches) return <Skeleton />;

  const getMatches = (type: string) => matches.filter((match) => match.type === type);
  return (
    <>
      <AppText variant="secondary" style={styles.notice}>
        {t('offlineNotice')}
      </AppText>
      <MatchList
        {...props}
        matches={
          props.type
            ? getMatches(props.type)
            : RESULT_TYPES.flatMap((type) => getMatches(type).slice(0, MATCHES_PER_TYPE))
        }
        truncatedTypes={RESULT_TYPES.filter((type) => getMatches(type).length > MATCHES_PER_TYPE)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.sm },
});
