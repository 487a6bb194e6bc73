import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/dialog';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { useRideController } from '@/features/player/controller/useRideController';
import { useRideSync } from '@/features/sync/useRideSync';
import { waitForRideQueries } from '@/services/rideQueries';
import { useCurrentUserId } from '@/storage/sessionStore';

interface SummaryFooterProps {
  rideId: string;
  /** Upload also saves the ride, but the Summary stays open to show the progress. */
  onUploadRequested: () => void;
}

export function SummaryFooter({ rideId, onUploadRequested }: SummaryFooterProps) {
  const controller = useRideController();
  const queryClient = useQueryClient();
  const rideSync = useRideSync();
  const userId = useCurrentUserId();

  const { mutate, variables, isIdle, isError } = useMutation({
    async mutationFn(action: 'save' | 'upload') {
      await controller.saveRide();
      await waitForRideQueries(queryClient);
      if (action === 'save') return router.dismissTo('/history');
      await rideSync
        .requestUpload({ id: rideId, ownerUserId: userId })
        .catch(() => showToast('Your ride is saved, but the upload did not start.', 'error'));
      onUploadRequested();
    },
  });
  const activeAction = isIdle || isError ? null : variables;

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this ride?',
      message: 'It will not be saved, and you cannot get it back.',
      confirmLabel: 'Discard ride',
      cancelLabel: 'Keep ride',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    controller.discardRide();
    router.dismissTo('/');
  }

  const getActionProps = (action: 'save' | 'upload') => ({
    disabled: activeAction !== null,
    isBusy: activeAction === action,
    onPress: () => mutate(action),
    style: styles.action,
  });

  return (
    <>
      {isError && (
        <Notice
          severity="error"
          title="Could not save your ride"
          message="It is still here. Free up some storage and try again, or keep it as a FIT file."
        />
      )}
      <Row gap="sm" wrap>
        <Button
          label="Discard"
          variant="plainDanger"
          disabled={activeAction !== null}
          onPress={() => void confirmDiscard()}
        />
        {userId !== null && <Button label="Upload" {...getActionProps('upload')} />}
        <Button label="Save" variant="accent" {...getActionProps('save')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: 100 },
});
