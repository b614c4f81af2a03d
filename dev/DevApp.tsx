import { App } from '../App';
import type { Services } from '../src/services/services';
import { DevPrompt } from './fakes/DevPrompt';

export function DevApp({ services }: { services: Services }) {
  return (
    <>
      <App services={services} />
      <DevPrompt />
    </>
  );
}
