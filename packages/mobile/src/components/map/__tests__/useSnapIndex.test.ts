import { act, renderHook } from '@testing-library/react-native';
import { useSnapIndex } from '../useSnapIndex';

const INITIAL_PROPS = { resetKey: 'results', lastIndex: 2 };

function renderExpandedSheet() {
  const hook = renderHook(
    (props: typeof INITIAL_PROPS) =>
      useSnapIndex(props.resetKey, props.lastIndex),
    { initialProps: INITIAL_PROPS }
  );
  const [, setIndex] = hook.result.current;
  act(() => setIndex(2));
  return hook;
}

it('returns to the resting index for a new key', () => {
  const { result, rerender } = renderExpandedSheet();

  rerender({ resetKey: 'pin', lastIndex: 2 });

  expect(result.current[0]).toBe(1);
});

it('does not return to a snap point that was removed and added again', () => {
  const { result, rerender } = renderExpandedSheet();

  rerender({ resetKey: 'results', lastIndex: 1 });
  rerender({ resetKey: 'results', lastIndex: 2 });

  expect(result.current[0]).toBe(1);
});
