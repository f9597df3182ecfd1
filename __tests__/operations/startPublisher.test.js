import { createStore } from 'zustand/vanilla';
import { startPublisher } from '../../operations/startPublisher';

function startCountPublisher(publish = jest.fn()) {
  const store = createStore(() => ({ count: 0, unrelatedCount: 0 }));
  const selectInputs = () => ({ count: store.getState().count });
  return { store, publish, stop: startPublisher({ stores: [store], selectInputs, publish }) };
}

test('publishes nothing during start-up', async () => {
  const { publish } = startCountPublisher();
  await jest.advanceTimersByTimeAsync(1000);
  expect(publish).not.toHaveBeenCalled();
});

test('publishes after start-up without any change', async () => {
  const { publish } = startCountPublisher();
  await jest.runAllTimersAsync();
  expect(publish.mock.calls).toEqual([[{ count: 0 }]]);
});

test('publishes consecutive changes once', async () => {
  const { store, publish } = startCountPublisher();
  store.setState({ count: 1 });
  store.setState({ count: 2 });
  await jest.runAllTimersAsync();
  expect(publish.mock.calls).toEqual([[{ count: 2 }]]);
});

test('ignores a change outside its inputs', async () => {
  const { store, publish } = startCountPublisher();
  await jest.runAllTimersAsync();
  store.setState({ unrelatedCount: 1 });
  await jest.runAllTimersAsync();
  expect(publish).toHaveBeenCalledTimes(1);
});

test('does not publish while the previous call is pending', async () => {
  const { store, publish } = startCountPublisher(jest.fn(() => new Promise(() => {})));
  await jest.runAllTimersAsync();
  store.setState({ count: 1 });
  await jest.runAllTimersAsync();
  expect(publish).toHaveBeenCalledTimes(1);
});

test('publishes the next change after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { store, publish } = startCountPublisher(jest.fn().mockRejectedValueOnce(new Error('I/O')));
  await jest.runAllTimersAsync();
  store.setState({ count: 1 });
  await jest.runAllTimersAsync();
  expect(publish).toHaveBeenLastCalledWith({ count: 1 });
});

test('publishes nothing after it is stopped', async () => {
  const { store, publish, stop } = startCountPublisher();
  stop();
  store.setState({ count: 1 });
  await jest.runAllTimersAsync();
  expect(publish).not.toHaveBeenCalled();
});
