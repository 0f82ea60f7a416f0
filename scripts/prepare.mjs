// npm runs this after an install and again before it packs, so a git URL would otherwise be built twice.
import {buildIfStale} from './setUp.mjs';

buildIfStale();
