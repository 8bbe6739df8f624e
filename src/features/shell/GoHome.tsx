/** Where an address that means nothing leads. */

import { Redirect } from 'expo-router';
import type { JSX } from 'react';

export function GoHome(): JSX.Element {
  return <Redirect href="/" />;
}
