import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { DevMenu } from './DevMenu';
import { MenuChoice } from './MenuChoice';
import { MENU_COLORS } from './menuColors';
import { MenuSection } from './MenuSection';
import { useQueryParameter } from './useQueryParameter';
import { getBareAppPath } from '../bareAppUrl';
import type { DevControls } from '../createDevControls';
import { type ViewportName, VIEWPORTS } from '../viewports';

const VIEWPORT_NAMES = Object.keys(VIEWPORTS) as ViewportName[];
const FONT_SCALES = [1, 2];
const MENU_WIDTH = 400;
const PREVIEW_MARGIN = 16;
const BEZEL_WIDTH = 10;

/** Shows the app in an iframe, so that its window has the size of the selected device. */
export function DesktopPreview(): ReactElement {
  const [viewportName, setViewportName] = useQueryParameter('size', VIEWPORT_NAMES, 'phone');
  const [fontScale, setFontScale] = useQueryParameter('fontScale', FONT_SCALES, 1);
  const [controls, setControls] = useState<DevControls | null>(null);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const windowSize = useWindowDimensions();

  // The app posts a message after each launch.
  useEffect(() => {
    const readControls = (): void =>
      setControls(frameRef.current?.contentWindow?.devControls ?? null);
    window.addEventListener('message', readControls);
    return () => window.removeEventListener('message', readControls);
  }, []);

  const { width, height } = VIEWPORTS[viewportName];
  const scale = Math.min(
    1,
    (windowSize.width - MENU_WIDTH - 2 * PREVIEW_MARGIN) / (width + 2 * BEZEL_WIDTH),
    (windowSize.height - 2 * PREVIEW_MARGIN) / (height + 2 * BEZEL_WIDTH),
  );

  return (
    <Page>
      <PreviewArea>
        <Bezel style={{ transform: [{ scale }] }}>
          <iframe
            ref={frameRef}
            title="Bonfolio"
            src={getBareAppPath(fontScale)}
            style={{ width, height, border: 0, borderRadius: 22, background: 'white' }}
          />
        </Bezel>
      </PreviewArea>
      <Sidebar>
        <DevMenu controls={controls}>
          <MenuSection title="Preview">
            <MenuChoice
              name="size"
              options={VIEWPORT_NAMES}
              value={viewportName}
              onSelect={setViewportName}
            />
            <MenuChoice
              name="fontScale"
              options={FONT_SCALES}
              value={fontScale}
              onSelect={setFontScale}
            />
          </MenuSection>
        </DevMenu>
      </Sidebar>
    </Page>
  );
}

const Page = styled.View`
  flex: 1;
  flex-direction: row;
`;

const PreviewArea = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${MENU_COLORS.previewArea};
`;

const Bezel = styled.View`
  position: absolute;
  padding: ${BEZEL_WIDTH}px;
  border-radius: 32px;
  background-color: ${MENU_COLORS.bezel};
`;

const Sidebar = styled.View`
  width: ${MENU_WIDTH}px;
`;
