import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Bars } from './Bars';

const DRAG_START = 6;

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];
const STEPS = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/**
 * A bar is narrower than a thumb, so the whole plot is one slider: touch or drag, swipe with a screen
 * reader, or use the arrow keys. `chosen` is a bar's index or -1, and `valueText` the figures in words.
 */
export function Plot({ bars, slots, chosen, valueText, onChoose, onOpen }) {
  const { t } = useTranslation('overview');
  const [width, setWidth] = useState(1);

  function choose(index) {
    const nearest = Math.min(bars.length - 1, Math.max(0, index));
    if (nearest !== chosen) onChoose(nearest);
  }

  function act(name) {
    // The first step, either way, lands on the latest bar.
    if (name in STEPS) choose((chosen < 0 ? bars.length : chosen) + STEPS[name]);
    else if (name === 'activate' || name === 'Enter') onOpen();
  }

  function onKeyDown(event) {
    const { key } = event.nativeEvent;
    // Or the page would scroll too.
    if (key in STEPS) event.preventDefault();
    act(key);
  }

  const chooseUnder = ({ x }) => choose(Math.floor((x / width) * slots.length));
  // Only a sideways drag is taken, so the page still scrolls from here.
  const touch = Gesture.Race(
    Gesture.Pan().activeOffsetX([-DRAG_START, DRAG_START]).runOnJS(true).onUpdate(chooseUnder),
    Gesture.Tap()
      .maxDuration(10_000)
      .maxDistance(2 * DRAG_START)
      .runOnJS(true)
      .onStart(chooseUnder),
  );

  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={t(`chart.label.${slots[0].unit}`)}
        aria-valuemin={0}
        aria-valuemax={bars.length}
        aria-valuenow={chosen + 1}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
        onKeyDown={onKeyDown}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Bars bars={bars} slots={slots} chosen={chosen} />
      </View>
    </GestureDetector>
  );
}
