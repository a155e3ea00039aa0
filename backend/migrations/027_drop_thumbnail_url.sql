-- build_image_url names every size.
DROP FUNCTION build_thumbnail_url;
