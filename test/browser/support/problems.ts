import AxeBuilder from '@axe-core/playwright';
import type {ConsoleMessage, Page} from '@playwright/test';

const LABEL_AND_CONTRAST_RULES = [
    'aria-command-name',
    'aria-dialog-name',
    'aria-input-field-name',
    'aria-progressbar-name',
    'aria-required-attr',
    'aria-toggle-field-name',
    'aria-valid-attr-value',
    'button-name',
    'color-contrast',
    'image-alt',
    'label',
    'link-name',
    'nested-interactive',
    'role-img-alt',
    'svg-img-alt',
];

export async function accessibilityProblems(page: Page): Promise<string[]> {
    // The page has no frames, so axe can skip the second page that it opens to join their results.
    const {violations} = await new AxeBuilder({page}).setLegacyMode().withRules(LABEL_AND_CONTRAST_RULES).analyze();
    return violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Chromium itself logs each failed request, though a wrong password or a server that is down is no fault of the app. */
function isFailedRequest(message: ConsoleMessage): boolean {
    return message.text().startsWith('Failed to load resource') && /\/api\/|favicon/.test(message.location().url);
}

/** The list grows as errors come. */
export function watchConsoleErrors(page: Page): string[] {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
        if (message.type() === 'error' && !isFailedRequest(message)) {
            errors.push(message.text());
        }
    });
    return errors;
}
