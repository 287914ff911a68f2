import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Spinner } from '../ui/Spinner';

export function NextPageStatus({ result }) {
  const hasFailed = result.isError && !result.isFetching;
  return (
    <View style={styles.container}>
      {hasFailed ? (
        <ErrorNotice error={result.error} onRetry={result.fetchNextPage} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.lg } });
