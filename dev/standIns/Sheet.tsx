import {type ReactElement, type ReactNode, useId} from 'react';
import {createRoot} from 'react-dom/client';

interface SheetProps {
    role: 'dialog' | 'alertdialog';
    title: string;
    children: ReactNode;
    buttons: ReactNode;
    /** Gets the `value` of the button that closed the sheet, which is empty for Escape. */
    onClose(answer: string): void;
}

function showAsModal(dialog: HTMLDialogElement | null): void {
    dialog?.showModal();
}

/** Something that the phone's system lays over the app. */
export function Sheet({role, title, children, buttons, onClose}: SheetProps): ReactElement {
    const titleId = useId();
    return (
        <dialog
            ref={showAsModal}
            className="sheet"
            role={role}
            aria-labelledby={titleId}
            onClose={event => onClose(event.currentTarget.returnValue)}>
            <form method="dialog">
                <h2 id={titleId}>{title}</h2>
                {children}
                <div className="sheet-buttons">{buttons}</div>
            </form>
        </dialog>
    );
}

export function showSheet(sheet: Omit<SheetProps, 'onClose'>): Promise<string> {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    return new Promise(resolve => {
        const close = (answer: string): void => {
            root.unmount();
            container.remove();
            resolve(answer);
        };
        root.render(<Sheet {...sheet} onClose={close} />);
    });
}
