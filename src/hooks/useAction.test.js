import { act, renderHook, waitFor } from '@testing-library/react-native';
import { WITH_QUERIES } from '../testing/queries';
import { useAction } from './useAction';

test('a second tap before the button shows busy does nothing, and one after a failure runs', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('refused'));
  const { result } = await renderHook(() => useAction(task), WITH_QUERIES);
  await act(() => ['first', 'second'].forEach(tap => result.current.run(tap)));
  await waitFor(() => expect(result.current.error?.message).toBe('refused'));
  await act(() => result.current.run('third'));
  await waitFor(() =>
    expect(result.current).toMatchObject({ busy: false, error: null }),
  );
  expect(task.mock.calls).toEqual([['first'], ['third']]);
});
