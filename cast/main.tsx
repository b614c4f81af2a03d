import './configureZod';
import { render } from 'preact';
import { BigScreen } from './BigScreen';
import { applyPalette } from './theme';

applyPalette(document.documentElement);
render(<BigScreen />, document.body);
