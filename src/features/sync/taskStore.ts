import { z } from 'zod';
import { uploadStatusSchema } from '@/domain/contract/upload';
import { effortRatingSchema } from '@/domain/ride/ride';
import { createPersistedStore } from '@/storage/persistedStore';

const taskBaseSchema = z.object({ userId: z.string(), rideId: z.string() });

const taskSchema = z.discriminatedUnion('kind', [
  /** A failed upload stays in the queue, unprocessed, so that its cause can be shown. */
  taskBaseSchema.extend({ kind: z.literal('upload'), status: uploadStatusSchema }),
  taskBaseSchema.extend({ kind: z.literal('rate'), effortRating: effortRatingSchema.nullable() }),
  taskBaseSchema.extend({ kind: z.literal('delete') }),
]);
export type RideTask = z.infer<typeof taskSchema>;
export type UploadTask = Extract<RideTask, { kind: 'upload' }>;

/**
 * The requests that the server has not completed. Sending a ride is not among them: that is the
 * ride's own `syncState`, which is written in the same transaction as the ride.
 */
export const useTaskStore = createPersistedStore({
  key: 'uploadQueue',
  label: 'waiting uploads',
  schema: z.object({ tasks: z.array(taskSchema) }),
  initialState: { tasks: [] },
});

/** Replaces the ride's task of the same kind; a deletion replaces all of the ride's tasks. */
export function addTask(task: RideTask) {
  const isSuperseded = ({ rideId, kind }: RideTask) =>
    rideId === task.rideId && (kind === task.kind || task.kind === 'delete');
  useTaskStore.setState(({ tasks }) => ({
    tasks: [...tasks.filter((other) => !isSuperseded(other)), task],
  }));
}

/** Does nothing if `task` has been superseded. */
export function replaceTask(task: RideTask, replacement: RideTask) {
  useTaskStore.setState(({ tasks }) => ({
    tasks: tasks.map((other) => (other === task ? replacement : other)),
  }));
}

export function removeTasks(shouldRemove: (task: RideTask) => boolean) {
  useTaskStore.setState(({ tasks }) => ({ tasks: tasks.filter((task) => !shouldRemove(task)) }));
}

export function findUploadTask(tasks: readonly RideTask[], rideId: string): UploadTask | undefined {
  return tasks.find((task): task is UploadTask => task.kind === 'upload' && task.rideId === rideId);
}
