import { useNavigation } from '@react-navigation/native';
import { formatExportNotification, type ExportJob } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../api/useAction';
import { Notice } from '../components/Notice';
import { useServices } from '../services';
import { cardShadow, radii, space } from '../theme';
import { useStartExport } from './exportState';
import { useExportPolling } from './useExportPolling';

/** Follows exports from any screen. It shows a banner where notifications are not permitted. */
export function ExportWatcher(): ReactNode {
  const { notifier } = useServices().device;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const startExport = useStartExport();
  const { runAction } = useAction();
  const [bannerJob, setBannerJob] = useState<ExportJob | null>(null);

  function announceOutcome(job: ExportJob): void {
    notifier
      .showNotification({
        ...formatExportNotification(job),
        data: { kind: 'export', export_id: job.id },
      })
      .then(
        // A failure always gets the banner, which has the retry button.
        (isShown) => setBannerJob(isShown && job.state === 'done' ? null : job),
        () => setBannerJob(job),
      );
  }
  useExportPolling('csv', announceOutcome);
  useExportPolling('pdf', announceOutcome);
  if (!bannerJob) return null;

  const isDone = bannerJob.state === 'done';
  const handleAction = (): void => {
    setBannerJob(null);
    if (isDone) navigation.navigate('Export');
    else runAction(() => startExport(bannerJob));
  };
  return (
    <View role="alert" style={[styles.banner, { top: insets.top + space.sm }]}>
      <Notice
        tone={isDone ? 'low' : 'critical'}
        message={formatExportNotification(bannerJob).title}
        action={{ label: isDone ? 'View' : 'Retry', onPress: handleAction }}
        onDismiss={() => setBannerJob(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    borderRadius: radii.md,
    ...cardShadow,
  },
});
