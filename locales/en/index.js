import browse from './browse.json';
import canvas from './canvas.json';
import common from './common.json';
import editor from './editor.json';
import guide from './guide.json';
import insights from './insights.json';
import library from './library.json';
import links from './links.json';
import photo from './photo.json';
import sync from './sync.json';
import widget from './widget.json';
import exportMessages from './export.json';
import importMessages from './import.json';

export const en = {
  browse,
  canvas,
  common,
  editor,
  export: exportMessages,
  guide,
  import: importMessages,
  insights,
  library,
  links,
  photo,
  sync,
  widget
};
