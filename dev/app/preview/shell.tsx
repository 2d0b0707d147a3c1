// The page around the app's frame, with the dev controls.
import './browserSupport';

import { Column } from '@ui/shared/components/Stack';
import { createRoot } from 'react-dom/client';

import { OptionGroup } from '../controls/ControlGroup';
import { DevControls } from '../controls/DevControls';

const frame = document.querySelector('iframe') as HTMLIFrameElement;
const root = createRoot(document.getElementById('controls') as HTMLElement);

frame.addEventListener('load', event => {
  const { previewApp } = frame.contentWindow as Window;
  root.render(
    <Column key={event.timeStamp} gap="md">
      <DevControls devApp={previewApp} />
      <OptionGroup
        title="Network"
        options={['online', 'offline']}
        initialOption="online"
        onChange={state => previewApp.fakes.networkMonitor.setConnected(state === 'online')}
      />
      <OptionGroup
        title="Answer to permission prompts"
        options={['granted', 'denied', 'blocked']}
        initialOption="granted"
        onChange={answer => previewApp.fakes.permissions.resetAnswers(answer)}
      />
      <OptionGroup
        title="Device location"
        options={['found', 'servicesOff', 'timeout']}
        initialOption="found"
        onChange={outcome => {
          previewApp.fakes.deviceLocation.failure = outcome === 'found' ? undefined : outcome;
        }}
      />
    </Column>,
  );
});
frame.src = '/app.html';
