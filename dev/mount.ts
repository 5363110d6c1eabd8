import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

export function mount(elementId: string, content: ReactElement): void {
    const element = document.getElementById(elementId);
    if (!element) {
        throw new Error(`The page has no #${elementId}.`);
    }
    createRoot(element).render(content);
}
