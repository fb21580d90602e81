import type { ImageFile, PhotoFlattenerProps } from '@/platform/media';
import { type ReactElement, useEffect, useRef } from 'react';

import { previewFiles } from './blobFiles';
import { createCanvasContext, saveCanvas } from './canvasImages';

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

/** An SVG that is loaded as an image cannot use the page's fonts, so the canvas draws its text. */
function drawText(context: CanvasRenderingContext2D, svg: SVGSVGElement): void {
  const scale = context.canvas.width / svg.viewBox.baseVal.width;
  context.scale(scale, scale);
  context.textAlign = 'center';
  for (const text of svg.querySelectorAll('text')) {
    const style = getComputedStyle(text);
    context.font = `${style.fontSize} ${style.fontFamily}`;
    context.fillStyle = style.fill;
    context.fillText(
      text.textContent,
      Number(text.getAttribute('x')),
      Number(text.getAttribute('y')),
    );
  }
}

async function flattenPhoto(photo: ImageFile, svg: SVGSVGElement): Promise<ImageFile> {
  const shapes = svg.cloneNode(true) as SVGSVGElement;
  shapes.querySelectorAll('text').forEach((text) => text.remove());
  const markup = encodeURIComponent(new XMLSerializer().serializeToString(shapes));
  const context = createCanvasContext(photo.widthPx, photo.heightPx);
  for (const uri of [photo.uri, `data:image/svg+xml,${markup}`]) {
    context.drawImage(await loadImage(uri), 0, 0, photo.widthPx, photo.heightPx);
  }
  drawText(context, svg);
  return saveCanvas(context.canvas, previewFiles);
}

export function FakePhotoFlattener({
  photo,
  children,
  onFlatten,
  onError,
}: PhotoFlattenerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const hasStartedRef = useRef(false);

  useEffect(() => {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    const svg = containerRef.current?.querySelector('svg');
    if (svg) flattenPhoto(photo, svg).then(onFlatten, onError);
    else onError(new Error('children must contain an SVG'));
  }, [photo, onFlatten, onError]);

  return (
    <div ref={containerRef} hidden>
      {children}
    </div>
  );
}
