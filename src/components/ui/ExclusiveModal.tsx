import { Mutex } from 'async-mutex';
import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SystemModal, type SystemModalProps } from './SystemModal';

/** Longer than UIKit's cross-dissolve. An unmounted `Modal` receives no `onDismiss` event. */
const DISMISSAL_DURATION_MS = 450;

type LayersById = Record<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<LayersById>> | null>(null);
const presentationMutex = new Mutex();

/** Returns true once every earlier modal has been unmounted and has faded out. */
function usePresentationLock(): boolean {
  const [hasLock, setHasLock] = useState(false);
  useEffect(() => {
    const acquisition = presentationMutex.acquire();
    void acquisition.then(() => setHasLock(true));
    return () => void acquisition.then((release) => setTimeout(release, DISMISSAL_DURATION_MS));
  }, []);
  return hasLock;
}

function OutermostModal({ children, ...props }: SystemModalProps) {
  const [layers, setLayers] = useState<LayersById>({});
  return (
    usePresentationLock() && (
      <SystemModal {...props}>
        <SetLayersContext value={setLayers}>
          {children}
          {Object.entries(layers).map(([layerId, content]) => (
            <View key={layerId} accessibilityViewIsModal style={StyleSheet.absoluteFill}>
              {content}
            </View>
          ))}
        </SetLayersContext>
      </SystemModal>
    )
  );
}

/** Renders `children` above the outermost modal's content, with the contexts of that modal. */
function ModalLayer({ children }: PropsWithChildren) {
  const setLayers = use(SetLayersContext)!;
  const layerId = useId();
  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [layerId]: children }));
  }, [setLayers, layerId, children]);
  useLayoutEffect(
    () => () => setLayers(({ [layerId]: _content, ...otherLayers }) => otherLayers),
    [setLayers, layerId],
  );
  return null;
}

/**
 * A modal for iOS that never has two view controllers. UIKit can refuse to present one while another
 * is shown or fading out, and of two nested ones that unmount together it dismisses only the inner
 * one. Either leaves the app unresponsive. So successive modals wait, and nested ones are layers.
 */
export function ExclusiveModal(props: SystemModalProps) {
  return use(SetLayersContext) ? <ModalLayer {...props} /> : <OutermostModal {...props} />;
}
