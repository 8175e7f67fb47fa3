import { createFakeAdapters } from '@sightline/fakes';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetHost } from '../../src/components/ui/SheetHost';
import { ServicesContext } from '../../src/hooks/useServices';
import { createI18n } from '../../src/services/i18n';

const i18n = createI18n(['en-GB']);
const services = { adapters: createFakeAdapters() };

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SheetHost>{children}</SheetHost>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

/** Renders an adapter's component inside the providers that the app gives it. */
export function renderAdapter(element) {
  render(element, { wrapper: Providers });
}
