/* The map's canvas, and the overlays that are positioned above it. */
.map-canvas.maplibregl-map,
.map-overlays,
.map-overlays > svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.map-overlays {
  isolation: isolate;
  overflow: clip;
  pointer-events: none;
}
.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  &[role='button'] {
    cursor: pointer;
    pointer-events: auto;
  }
}
.map-user-location {
  width: 12px;
  height: 12px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #0761e0;
  box-shadow: 0 0 0 7px #0761e033;
}
