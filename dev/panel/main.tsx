import {mount} from '../mount';
import {Preview} from './Preview';
import '../base.css';
import './panel.css';

mount('preview', <Preview />);
