import { render } from '@testing-library/react-native';
import { App } from '../../App';
import { fakeServices } from './fakeServices';

/** Renders the whole app, signed in, on stand-ins. It gives them back for the test to steer. */
export function renderApp(overrides) {
  const services = { ...fakeServices(), ...overrides };
  render(<App services={services} />);
  return services;
}
