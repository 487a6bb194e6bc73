// A React update walks the tree from its root, which costs more than all other script of a ride
// second. These elements write to the DOM from a transient store subscription instead.
import { useLayoutEffect, useRef, type CSSProperties } from 'react';
import { SvgSurface } from '../charts/surface/SvgSurface';
import type { LiveLineProps, LiveProps, LiveTranslationProps } from './liveElements';

const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: 0,
  display: 'grid',
  alignContent: 'start',
};

const LINE_LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  contain: 'strict',
};

// Hidden zeros give tabular digits their size. The visible text is then a layout root, so that new
// digits lay out none of its ancestors.
const LIVE_TEXT_CSS = `
  [data-sizing-text] { display: inline-block; position: relative; white-space: pre }
  [data-sizing-text]::before { content: attr(data-sizing-text); visibility: hidden }
  [data-sizing-text] > span { position: absolute; inset: 0; contain: size layout }
`;

function useLiveElement<State, Value>(
  { store, selectValue }: LiveProps<State, Value>,
  applyValue: (element: HTMLElement, value: Value, previousValue?: Value) => void,
) {
  const elementRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    let appliedValue: Value | undefined;
    function updateElement(state: State) {
      const value = selectValue(state);
      if (value !== appliedValue) applyValue(elementRef.current!, value, appliedValue);
      appliedValue = value;
    }
    updateElement(store.getState());
    return store.subscribe(updateElement);
  }, [store, selectValue, applyValue]);
  return elementRef;
}

const toSizingText = (text: string) => text.replace(/\d/g, '0');

function applyText(element: HTMLElement, text: string, previousText?: string) {
  const sizingText = toSizingText(text);
  if (previousText === undefined || sizingText !== toSizingText(previousText)) {
    element.parentElement!.dataset.sizingText = sizingText;
  }
  // Unlike `textContent`, this keeps the text node and its layout object.
  (element.firstChild ?? element.appendChild(new Text())).nodeValue = text;
}

function applyTranslation(element: HTMLElement, translateX: number) {
  element.style.transform = `translateX(${translateX}px)`;
}

function applyPath(element: HTMLElement, path: string) {
  element.querySelector('path')!.setAttribute('d', path);
}

export function LiveText<State>(props: LiveProps<State, string>) {
  const elementRef = useLiveElement(props, applyText);
  return (
    <span>
      <style href="live-text" precedence="default">
        {LIVE_TEXT_CSS}
      </style>
      <span ref={elementRef} />
    </span>
  );
}

export function LiveTranslation<State>({ children, ...props }: LiveTranslationProps<State>) {
  const elementRef = useLiveElement(props, applyTranslation);
  return (
    <div ref={elementRef} style={LAYER_STYLE}>
      {children}
    </div>
  );
}

export function LiveLine<State>({
  color,
  strokeWidth,
  width,
  height,
  ...props
}: LiveLineProps<State>) {
  const elementRef = useLiveElement(props, applyPath);
  return (
    <div ref={elementRef} style={{ ...LINE_LAYER_STYLE, width, height }}>
      <SvgSurface
        shapes={[{ key: 'line', path: '', color, strokeWidth }]}
        width={width}
        height={height}
      />
    </div>
  );
}
