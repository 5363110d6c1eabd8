import type {ReactElement} from 'react';
import type {TaskRow} from '../server/panelState';

interface StaffTasksProps {
    tasks: TaskRow[];
    onRun(id: string): void;
}

export function StaffTasks({tasks, onRun}: StaffTasksProps): ReactElement {
    return (
        <section>
            <h2>Act as staff</h2>
            <p>Then drag the app’s list down to refresh it.</p>
            <ul className="card">
                {tasks.map(({id, title, detail, button}) => (
                    <li key={id}>
                        <div>
                            <strong>{title}</strong>
                            <div>{detail}</div>
                        </div>
                        <button className="tinted-button" aria-label={`${button}: ${title}`} onClick={() => onRun(id)}>
                            {button}
                        </button>
                    </li>
                ))}
                {tasks.length === 0 && <li>Nothing is waiting for staff.</li>}
            </ul>
        </section>
    );
}
