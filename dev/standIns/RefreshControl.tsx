import {type PointerEvent, type ReactElement, useRef, useState} from 'react';
import type {RefreshControlProps} from 'react-native';
import {Glyph} from './Glyph';
import {SYSTEM_TEXTS} from './systemTexts';

/** In pixels. Anything shorter is a click by an unsteady hand. */
const SHORTEST_PULL = 10;
const FULL_PULL = 70;

/** Drag the list down with the mouse. In a browser, a ScrollView puts itself inside its refresh control. */
export function RefreshControl({refreshing, onRefresh, children}: RefreshControlProps): ReactElement {
    const startY = useRef<number | null>(null);
    const [pull, setPull] = useState(0);

    const grab = (event: PointerEvent): void => {
        const isAtTop = event.currentTarget.firstElementChild?.scrollTop === 0;
        startY.current = isAtTop ? event.clientY : null;
    };
    const drag = (event: PointerEvent): void => {
        const distance = startY.current === null || event.buttons === 0 ? 0 : event.clientY - startY.current;
        if (distance > SHORTEST_PULL) {
            // Keeps the row under the mouse from being clicked when the pull ends.
            event.currentTarget.setPointerCapture(event.pointerId);
            setPull(Math.min(distance, FULL_PULL));
        }
    };
    const release = (): void => {
        if (pull === FULL_PULL && !refreshing) {
            onRefresh?.();
        }
        startY.current = null;
        setPull(0);
    };

    return (
        <div className="pull" onPointerDown={grab} onPointerMove={drag} onPointerUp={release} onPointerCancel={release}>
            {children}
            {(refreshing || pull > 0) && (
                <div
                    className="pull-spinner"
                    role="progressbar"
                    aria-label={SYSTEM_TEXTS.refreshing}
                    aria-busy={refreshing}
                    style={{top: refreshing ? FULL_PULL : pull}}>
                    <Glyph name="refresh" />
                </div>
            )}
        </div>
    );
}
