import { useMemo, useState, type Dispatch, type ReactNode, type Ref, type SetStateAction } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLocalization } from '@/context/LocalizationContext';
import { getSignatureFrame, type Point, type Stroke } from '@/domain/signature';

import { SignatureInk } from './SignatureInk';
import { SignaturePaper } from './SignaturePaper';

/** Small enough for ink that spans the whole pad to fit behind it. */
const CAPTURE_SCALE = 0.8;

interface SignaturePadProps {
  strokes: Stroke[];
  /** Receives the view to capture: the cropped ink on a transparent background. */
  captureRef: Ref<View>;
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

export function SignaturePad({ strokes, captureRef, onChange }: SignaturePadProps): ReactNode {
  const { t } = useLocalization();
  const [size, setSize] = useState({ width: Infinity, height: Infinity });
  const frame = strokes.length > 0 ? getSignatureFrame(strokes) : null;

  const pan = useMemo(() => {
    const clampPoint = ({ x, y }: Point): Point => ({
      x: Math.min(Math.max(x, 0), size.width),
      y: Math.min(Math.max(y, 0), size.height),
    });
    // With no minimum distance the pad claims a touch before the scroll view can.
    return Gesture.Pan()
      .withTestId('signature-pad')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => onChange((earlier) => [...earlier, [clampPoint({ x, y })]]))
      .onUpdate(({ x, y }) =>
        onChange((earlier) => [...earlier.slice(0, -1), [...(earlier.at(-1) ?? []), clampPoint({ x, y })]]),
      );
  }, [onChange, size]);

  return (
    <View>
      {frame && (
        // The paper hides it. A capture draws only this view, and needs it to be laid out on the screen.
        <View aria-hidden className="absolute inset-3 overflow-hidden">
          <View
            ref={captureRef}
            collapsable={false}
            style={{ width: frame.width * CAPTURE_SCALE, height: frame.height * CAPTURE_SCALE }}
          >
            <SignatureInk strokes={strokes} frame={frame} />
          </View>
        </View>
      )}
      <SignaturePaper caption={frame ? undefined : t('signature.pad.prompt')}>
        <GestureDetector gesture={pan}>
          <View
            accessible
            role="img"
            aria-label={t('signature.pad.label')}
            collapsable={false}
            onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
            className="absolute inset-0"
          >
            <SignatureInk strokes={strokes} />
          </View>
        </GestureDetector>
      </SignaturePaper>
    </View>
  );
}
