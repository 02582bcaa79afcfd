<?php

wfLoadExtensions(['TextExtracts', 'PageImages']);

$wgArticlePath = '/wiki/$1';
$wgEnableUploads = true;
$wgUploadDirectory = getenv('TEST_WIKI_DIR') . '/images';
$wgUploadPath = '/images';
$wgCacheDirectory = getenv('TEST_WIKI_DIR') . '/cache';
$wgUseImageMagick = false;
$wgUseInstantCommons = false;
$wgPingback = false;
$wgJobRunRate = 0;
$wgMainCacheType = CACHE_NONE;
$wgNamespacesWithSubpages[NS_MAIN] = true;

// Debian has no CommonsMetadata extension, so this gives the same fields from the photos' credits.
$wgHooks['GetExtendedMetadata'][] = static function (array &$metadata, $file) {
    $credits = json_decode(file_get_contents(getenv('REFERENCE_DATA') . '/photos/credits.json'), true);
    $credit = array_column($credits, null, 'file')[lcfirst($file->getName())];
    $fields = [
        'Artist' => '<a href="/wiki/User:Author">' . htmlspecialchars($credit['author']) . '</a>',
        'LicenseShortName' => $credit['licence'],
    ];
    foreach ($fields as $name => $value) {
        $metadata[$name] = ['value' => $value, 'source' => 'commons-desc-page'];
    }
};
