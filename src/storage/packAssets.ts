/** The packs ship as assets rather than code, so they cost nothing until one is opened. */

import academic from '../../content/packs/academic.pack';
import business from '../../content/packs/business.pack';
import culture from '../../content/packs/culture.pack';
import daily from '../../content/packs/daily.pack';
import food from '../../content/packs/food.pack';
import friends from '../../content/packs/friends.pack';
import retired from '../../content/packs/retired.pack';
import travel from '../../content/packs/travel.pack';
import work from '../../content/packs/work.pack';
import { assetText } from './assetText';
import { createWordLibrary } from './wordLibrary';

const ASSETS = { travel, work, business, daily, food, friends, culture, academic, retired };

export const words = createWordLibrary((name) => assetText(ASSETS[name]));
