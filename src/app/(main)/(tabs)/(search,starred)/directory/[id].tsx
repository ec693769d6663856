export { default } from '../../(home)/directory/[id]';
