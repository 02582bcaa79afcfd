<?php
// Serves the API and the uploaded files under the paths that Wikimedia uses.

$path = rawurldecode(parse_url($_SERVER['REQUEST_URI'], PHP_URL_PATH));

if ($path === '/w/api.php') {
    chdir(getenv('MW_INSTALL_PATH'));
    require 'api.php';
} elseif (preg_match('#^/images/[\w/-]+(\.jpg/[\w-]+)?\.jpg$#', $path) && is_file(getenv('TEST_WIKI_DIR') . $path)) {
    header('Content-Type: image/jpeg');
    header('Access-Control-Allow-Origin: *');
    readfile(getenv('TEST_WIKI_DIR') . $path);
} else {
    http_response_code(404);
}
