require 'digest'
require 'fileutils'
require 'uri'

# Passes .env.app to the iOS build during `pod install`.
module AppConfig
  ENV_FILE_NAME = '.env.app'
  ENV_FILE_PATH = File.expand_path("../../#{ENV_FILE_NAME}", __dir__)
  XCCONFIG_PATH = File.expand_path('../AppConfig.xcconfig', __dir__)

  # Writes the build settings that Info.plist, the entitlements and check_app_config.sh read.
  def self.write_xcconfig
    FileUtils.cp("#{ENV_FILE_PATH}.example", ENV_FILE_PATH) unless File.exist?(ENV_FILE_PATH)
    variables = File.read(ENV_FILE_PATH).scan(/^(\w+) *= *["']?([^"'\s]+)/).to_h
    google_url_scheme = variables['GOOGLE_IOS_CLIENT_ID']&.split('.')&.reverse&.join('.')
    settings = {
      'APP_ENV_SHA256' => Digest::SHA256.file(ENV_FILE_PATH).hexdigest,
      'APP_LINK_HOST' => URI(variables.fetch('API_URL', 'https://localhost')).host,
      'DEVELOPMENT_TEAM' => variables['APPLE_TEAM_ID'],
      'GOOGLE_MAPS_API_KEY' => variables['GOOGLE_MAPS_API_KEY'],
      # App Store Connect rejects an empty URL scheme.
      'GOOGLE_URL_SCHEME' => google_url_scheme || '$(PRODUCT_BUNDLE_IDENTIFIER)',
    }
    File.write(XCCONFIG_PATH, settings.map { |name, value| "#{name} = #{value}\n" }.join)
  end

  # react-native-config would otherwise compile .env, which holds the server's secrets, into the app.
  def self.select_env_file(installer)
    target = installer.pods_project.targets.find { |candidate| candidate.name == 'react-native-config' }
    target.build_configurations.each { |config| config.build_settings['ENVFILE'] = ENV_FILE_NAME }
  end
end
