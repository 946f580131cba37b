import { render, screen } from '@testing-library/react-native';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { PrivacyCoverControl } from './PrivacyCoverControl';

jest.mock('@/modules/screen-privacy', () => ({ CoverControlView: 'CoverControlView' }));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));
jest.useFakeTimers();

const preventCapture = jest.mocked(preventScreenCaptureAsync);
const isIos = Platform.OS === 'ios';

beforeEach(() => {
  preventCapture.mockReset().mockResolvedValue();
});

it('passes a new foreground count to the native view', () => {
  render(<PrivacyCoverControl foregroundCount={0} />);

  screen.rerender(<PrivacyCoverControl foregroundCount={1} />);

  expect(screen.root).toHaveProp('foregroundCount', 1);
});

describe('the capture block, which only iOS requests', () => {
  it('is requested once for a mount', () => {
    render(<PrivacyCoverControl foregroundCount={0} />);
    screen.rerender(<PrivacyCoverControl foregroundCount={1} />);

    expect(preventCapture).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  it('is requested again until the window is attached', async () => {
    const error = new Error('The app has no key window yet');
    preventCapture.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

    render(<PrivacyCoverControl foregroundCount={0} />);
    await jest.runAllTimersAsync();

    expect(preventCapture).toHaveBeenCalledTimes(isIos ? 3 : 0);
  });

  it('is requested under a new key for a new root', () => {
    render(<PrivacyCoverControl foregroundCount={0} />);
    render(<PrivacyCoverControl foregroundCount={0} />);

    expect(new Set(preventCapture.mock.calls.flat()).size).toBe(isIos ? 2 : 0);
  });
});
