import {
  createContext,
  Fragment,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { BackHandler, Keyboard, Platform, Pressable, View } from "react-native";
import { useRequiredContext } from "@/context/required-context";

// Overlays are plain views, not `Modal`s: iOS drops a picker, share sheet or second `Modal` that is
// presented while another is being dismissed, and toasts cannot appear above a `Modal`.

type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay | null>(null);

export function OverlayHost({ children }: PropsWithChildren) {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  const isCovered = overlays.size > 0;

  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays((current) => {
      const next = new Map(current);
      if (content === null) next.delete(id);
      else next.set(id, content);
      return next;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View collapsable={false} className="flex-1" aria-hidden={isCovered}>
        {children}
      </View>
      {[...overlays].map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </OverlayContext>
  );
}

function useAndroidBackKey(onPress: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress?.();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

interface OverlayProps {
  title: string;
  /** Called for a tap on the scrim and for Android's back key. Omit it to block both. */
  onClose?(): void;
}

/** Shows `children` above the whole app for as long as it is mounted. */
export function Overlay({ title, onClose, children }: PropsWithChildren<OverlayProps>) {
  const id = useId();
  const setOverlay = useRequiredContext(OverlayContext, "OverlayContext");
  useAndroidBackKey(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(id, null);
  }, [id, setOverlay]);

  useLayoutEffect(() => {
    setOverlay(
      id,
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="absolute inset-0"
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        {children}
      </View>,
    );
  }, [id, setOverlay, title, onClose, children]);

  return null;
}
