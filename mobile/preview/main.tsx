import './withoutEval';
import '@fontsource-variable/inter';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createStore } from '../src/store/createStore';
import './preview.css';

const phone = document.getElementById('phone');
if (!phone) {
  throw new Error('The page has no #phone element');
}
createRoot(phone).render(<App store={createStore()} />);

// A phone has its fonts from the start. A browser must fetch them while it still has a connection.
for (const family of ['Fraunces-SemiBold', 'Fraunces-Italic', 'MaterialDesignIcons']) {
  void document.fonts.load(`1em ${family}`);
}
