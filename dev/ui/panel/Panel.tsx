import './Panel.css';

import { useState, type ReactNode } from 'react';

import { ActionControls } from './ActionControls';
import { DeviceControls } from './DeviceControls';
import { FaultControls } from './FaultControls';
import { PermissionControls } from './PermissionControls';

/** Beside a framed phone. At phone width, it opens from the status bar. */
export function Panel({ isFramed }: { isFramed: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {!isFramed && (
        <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          {isOpen ? 'Hide controls' : 'Controls'}
        </button>
      )}
      {(isFramed || isOpen) && (
        <aside className="panel" aria-label="Preview controls">
          <header>
            <h1>Ajar preview</h1>
            <p>Choose apps in Ajar, then open one from the Home Screen to meet the pause.</p>
          </header>
          <ActionControls onOpenApp={() => setIsOpen(false)} />
          <PermissionControls />
          <DeviceControls isFramed={isFramed} />
          <FaultControls />
        </aside>
      )}
    </>
  );
}
