import { useState } from 'react';
import { View } from 'react-native';
import { Label, RangeSlider, Row } from '../../components/common';

/** A titled slider that reports `onCommit` once, on release. */
export function SliderRow({ label, value, format, onCommit, ...range }) {
  const [moving, setMoving] = useState(null);
  const valueText = format(moving ?? value);
  return (
    <View>
      <Row spread aria-hidden>
        <Label kind="tag" color="muted">
          {label}
        </Label>
        <Label kind="tag">{valueText}</Label>
      </Row>
      <RangeSlider
        {...range}
        {...{ label, value, valueText }}
        onChange={setMoving}
        onCommit={next => {
          setMoving(null);
          onCommit(next);
        }}
      />
    </View>
  );
}
