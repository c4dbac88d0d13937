import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  computeScrollDistance,
  FieldScrollView,
} from '../../../src/components/common/FieldScrollView';
import { TextField } from '../../../src/components/common/TextField';

const VIEWPORT = { top: 100, bottom: 500 };
const FIELD_HEIGHT = 80;

describe('computeScrollDistance', () => {
  it.each([
    ['inside the viewport', { top: 200, bottom: 280 }, 0],
    ['above the viewport', { top: -50, bottom: 30 }, -166],
    ['below the viewport', { top: 600, bottom: 680 }, 196],
    ['taller than the viewport', { top: 600, bottom: 1200 }, 484],
  ])(
    'scrolls to a field that is %s',
    (_description, field, expectedDistance) => {
      expect(computeScrollDistance(field, VIEWPORT)).toBe(expectedDistance);
    },
  );
});

describe('FieldScrollView', () => {
  /** Jest has no layout, so each field states its position in its style. */
  function Form({ submitCount }) {
    return (
      <FieldScrollView testID="form" submitCount={submitCount}>
        <TextField label="Title" style={{ top: 600 }} />
        <TextField label="Price" error="Required" style={{ top: 700 }} />
        <TextField label="Town" error="Required" style={{ top: 800 }} />
      </FieldScrollView>
    );
  }

  beforeEach(() => {
    ScrollView.prototype.scrollTo.mockClear();
    ScrollView.prototype.getNativeScrollRef.mockReturnValue({
      measureInWindow: onMeasure =>
        onMeasure(0, VIEWPORT.top, 0, VIEWPORT.bottom - VIEWPORT.top),
    });
    View.prototype.measureInWindow.mockImplementation(function (onMeasure) {
      onMeasure(0, StyleSheet.flatten(this.props.style).top, 0, FIELD_HEIGHT);
    });
  });

  it('scrolls to the first invalid field after a submit', async () => {
    render(<Form submitCount={0} />);

    await act(async () => screen.rerender(<Form submitCount={1} />));

    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 296 }]]);
  });

  it('scrolls to the focused field when the keyboard changes its layout', async () => {
    render(<Form submitCount={0} />);
    fireEvent(screen.getByLabelText('Title'), 'focus');

    await act(async () => fireEvent(screen.getByTestId('form'), 'layout'));

    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 196 }]]);
  });
});
