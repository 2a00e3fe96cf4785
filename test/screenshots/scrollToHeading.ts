import type {Page} from '@playwright/test';

export const scrollToHeading = (page: Page, name: string) =>
  page
    .getByRole('heading', {name})
    .evaluate(heading => heading.scrollIntoView());
