import { test as setup } from '@playwright/test';

import { buildPreview } from './preview/buildPreview';

setup('exports the preview', () => buildPreview());
